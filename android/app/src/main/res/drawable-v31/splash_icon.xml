<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and higher draws this on a 288 dp canvas; the inset leaves 88 dp for the logo. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/logo"
    android:inset="34.72%" />
