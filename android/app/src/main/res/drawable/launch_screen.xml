<?xml version="1.0" encoding="utf-8"?>
<!-- Matches src/screens/startup/LaunchScreen.js. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/surface" />
    <item
        android:drawable="@drawable/logo"
        android:gravity="center" />
</layer-list>
