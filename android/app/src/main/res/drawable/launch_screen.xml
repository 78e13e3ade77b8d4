<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/brand_navy"/>
  <item android:gravity="center" android:width="96dp" android:height="96dp">
    <shape>
      <solid android:color="@color/brand_teal"/>
      <corners android:radius="24dp"/>
    </shape>
  </item>
  <item android:gravity="center" android:width="137dp" android:height="137dp" android:drawable="@drawable/ic_launcher_foreground"/>
</layer-list>
