<resources>
  <string name="app_name" translatable="false">Turnbloom</string>
</resources>
