<!-- The wheel of src/assets/logo.svg, scaled into the central 72 dp of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:scaleX="0.9" android:scaleY="0.9" android:translateX="18" android:translateY="18">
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
  </group>
</vector>
