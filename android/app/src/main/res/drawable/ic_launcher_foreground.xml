<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of src/components/brand/WrenMark.tsx, scaled into the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:scaleX="0.7" android:scaleY="0.7" android:translateX="20.4" android:translateY="20.4">
    <path android:fillColor="#FFFFFF" android:pathData="M17,22 l10,-5 l13,29 c4,-1 7,-3 9,-7 c2,-6 7,-9 13,-9 c5,0 10,3 12,8 l10,3 l-9,4 c0,16 -10,26 -25,26 c-12,0 -20,-7 -22,-18 z"/>
    <path android:strokeColor="#FFFFFF" android:strokeWidth="3" android:strokeLineCap="round" android:pathData="M46,70 l-2,10 m11,-10 l2,10"/>
    <path android:strokeColor="@color/brand_teal" android:strokeWidth="4" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M41,56 l7,6 l12,-12"/>
    <path android:fillColor="@color/brand_navy" android:pathData="M62.8,39 a2.2,2.2 0 1,0 4.4,0 a2.2,2.2 0 1,0 -4.4,0"/>
  </group>
</vector>
