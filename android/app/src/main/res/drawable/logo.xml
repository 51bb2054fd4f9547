<!-- src/assets/logo.svg as a vector drawable. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" xmlns:aapt="http://schemas.android.com/aapt"
    android:width="96dp" android:height="96dp" android:viewportWidth="80" android:viewportHeight="80">
  <path android:pathData="M22,0h36a22,22 0,0 1,22 22v36a22,22 0,0 1,-22 22h-36a22,22 0,0 1,-22 -22v-36a22,22 0,0 1,22 -22z">
    <aapt:attr name="android:fillColor">
      <gradient android:type="linear" android:startX="0" android:startY="0" android:endX="80" android:endY="80" android:startColor="#C2307C" android:endColor="#561349"/>
    </aapt:attr>
  </path>
  <group android:pivotX="40" android:pivotY="40" android:rotation="0">
    <path android:fillAlpha="1" android:fillColor="#FFFFFF" android:pathData="M40,11c3.6,2.6 5,7 5,11v5.5q-5,3.6 -10,0V22c0,-4 1.4,-8.4 5,-11z"/>
  </group>
  <group android:pivotX="40" android:pivotY="40" android:rotation="45">
    <path android:fillAlpha="0.235" android:fillColor="#FFFFFF" android:pathData="M40,11c3.6,2.6 5,7 5,11v5.5q-5,3.6 -10,0V22c0,-4 1.4,-8.4 5,-11z"/>
  </group>
  <group android:pivotX="40" android:pivotY="40" android:rotation="90">
    <path android:fillAlpha="0.31" android:fillColor="#FFFFFF" android:pathData="M40,11c3.6,2.6 5,7 5,11v5.5q-5,3.6 -10,0V22c0,-4 1.4,-8.4 5,-11z"/>
  </group>
  <group android:pivotX="40" android:pivotY="40" android:rotation="135">
    <path android:fillAlpha="0.385" android:fillColor="#FFFFFF" android:pathData="M40,11c3.6,2.6 5,7 5,11v5.5q-5,3.6 -10,0V22c0,-4 1.4,-8.4 5,-11z"/>
  </group>
  <group android:pivotX="40" android:pivotY="40" android:rotation="180">
    <path android:fillAlpha="0.46" android:fillColor="#FFFFFF" android:pathData="M40,11c3.6,2.6 5,7 5,11v5.5q-5,3.6 -10,0V22c0,-4 1.4,-8.4 5,-11z"/>
  </group>
  <group android:pivotX="40" android:pivotY="40" android:rotation="225">
    <path android:fillAlpha="0.535" android:fillColor="#FFFFFF" android:pathData="M40,11c3.6,2.6 5,7 5,11v5.5q-5,3.6 -10,0V22c0,-4 1.4,-8.4 5,-11z"/>
  </group>
  <group android:pivotX="40" android:pivotY="40" android:rotation="270">
    <path android:fillAlpha="0.61" android:fillColor="#FFFFFF" android:pathData="M40,11c3.6,2.6 5,7 5,11v5.5q-5,3.6 -10,0V22c0,-4 1.4,-8.4 5,-11z"/>
  </group>
  <group android:pivotX="40" android:pivotY="40" android:rotation="315">
    <path android:fillAlpha="0.685" android:fillColor="#FFFFFF" android:pathData="M40,11c3.6,2.6 5,7 5,11v5.5q-5,3.6 -10,0V22c0,-4 1.4,-8.4 5,-11z"/>
  </group>
</vector>
