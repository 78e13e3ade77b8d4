<?xml version="1.0" encoding="utf-8"?>
<!-- Status bar icon of the location-sharing notification. Android uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path android:fillColor="#FFFFFFFF" android:pathData="M2,11 L22,2 L13,22 L11,13 Z"/>
</vector>
