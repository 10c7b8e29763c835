<?xml version="1.0" encoding="utf-8"?>
<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="84"
    android:viewportHeight="84">
    <path android:fillColor="#FFFFFF" android:pathData="M2,42a40,40 0,1 0,80 0a40,40 0,1 0,-80 0z" />
    <path android:fillColor="#2563EB" android:pathData="M16,22h52v10H16zM22,36h9v30h-9zM53,36h9v30h-9z" />
    <path android:fillColor="#1E3A8A" android:pathData="M37,44a5,5 0,1 0,10 0a5,5 0,1 0,-10 0z" />
</vector>
