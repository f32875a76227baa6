<?xml version="1.0" encoding="utf-8"?>
<!-- The 48-unit mark fills the visible 72 dp of the 108 dp adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group
        android:translateX="12"
        android:translateY="12">
        <path
            android:pathData="M16.5,12.5v23M32.5,12.5L22.5,24l10,11.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.6" />
    </group>
</vector>
