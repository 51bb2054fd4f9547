<!-- The wheel of src/assets/logo.svg in white, with more opacity so that it reads at 24 dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="64" android:viewportHeight="64">
  <group android:translateX="-8" android:translateY="-8">
    <group android:pivotX="40" android:pivotY="40" android:rotation="0">
      <path android:fillAlpha="1" android:fillColor="#FFFFFF" android:pathData="M40,11c3.6,2.6 5,7 5,11v5.5q-5,3.6 -10,0V22c0,-4 1.4,-8.4 5,-11z"/>
    </group>
    <group android:pivotX="40" android:pivotY="40" android:rotation="45">
      <path android:fillAlpha="0.617" android:fillColor="#FFFFFF" android:pathData="M40,11c3.6,2.6 5,7 5,11v5.5q-5,3.6 -10,0V22c0,-4 1.4,-8.4 5,-11z"/>
    </group>
    <group android:pivotX="40" android:pivotY="40" android:rotation="90">
      <path android:fillAlpha="0.655" android:fillColor="#FFFFFF" android:pathData="M40,11c3.6,2.6 5,7 5,11v5.5q-5,3.6 -10,0V22c0,-4 1.4,-8.4 5,-11z"/>
    </group>
    <group android:pivotX="40" android:pivotY="40" android:rotation="135">
      <path android:fillAlpha="0.693" android:fillColor="#FFFFFF" android:pathData="M40,11c3.6,2.6 5,7 5,11v5.5q-5,3.6 -10,0V22c0,-4 1.4,-8.4 5,-11z"/>
    </group>
    <group android:pivotX="40" android:pivotY="40" android:rotation="180">
      <path android:fillAlpha="0.73" android:fillColor="#FFFFFF" android:pathData="M40,11c3.6,2.6 5,7 5,11v5.5q-5,3.6 -10,0V22c0,-4 1.4,-8.4 5,-11z"/>
    </group>
    <group android:pivotX="40" android:pivotY="40" android:rotation="225">
      <path android:fillAlpha="0.768" android:fillColor="#FFFFFF" android:pathData="M40,11c3.6,2.6 5,7 5,11v5.5q-5,3.6 -10,0V22c0,-4 1.4,-8.4 5,-11z"/>
    </group>
    <group android:pivotX="40" android:pivotY="40" android:rotation="270">
      <path android:fillAlpha="0.805" android:fillColor="#FFFFFF" android:pathData="M40,11c3.6,2.6 5,7 5,11v5.5q-5,3.6 -10,0V22c0,-4 1.4,-8.4 5,-11z"/>
    </group>
    <group android:pivotX="40" android:pivotY="40" android:rotation="315">
      <path android:fillAlpha="0.843" android:fillColor="#FFFFFF" android:pathData="M40,11c3.6,2.6 5,7 5,11v5.5q-5,3.6 -10,0V22c0,-4 1.4,-8.4 5,-11z"/>
    </group>
  </group>
</vector>
