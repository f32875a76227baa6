<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of src/components/Logo.js, at the size of the launch screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="88dp"
    android:height="88dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/brand"
        android:pathData="M12,0h24a12,12 0,0 1,12 12v24a12,12 0,0 1,-12 12h-24a12,12 0,0 1,-12 -12v-24a12,12 0,0 1,12 -12z" />
    <path
        android:pathData="M16.5,12.5v23M32.5,12.5L22.5,24l10,11.5"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4.6" />
</vector>
