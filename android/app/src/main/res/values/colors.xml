<resources>
  <color name="colorPrimary">#8E1F63</color>
  <color name="page">#F7F5F7</color>
</resources>
