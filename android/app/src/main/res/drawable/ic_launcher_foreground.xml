<?xml version="1.0" encoding="utf-8"?>
<!-- The drawing of assets/icon.svg, scaled to leave a margin inside a launcher's mask. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.84" android:scaleY="0.84">
        <path
            android:strokeColor="#ffffff"
            android:strokeWidth="4"
            android:pathData="M25,54a29,29 0 1,0 58,0a29,29 0 1,0 -58,0z" />
        <path
            android:strokeColor="#ffffff"
            android:strokeWidth="1.2"
            android:pathData="M54,25v58M25,54h58" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M50.75,33a3.25,3.25 0 1,0 6.5,0a3.25,3.25 0 1,0 -6.5,0zM50.75,43a3.25,3.25 0 1,0 6.5,0a3.25,3.25 0 1,0 -6.5,0zM50.75,65a3.25,3.25 0 1,0 6.5,0a3.25,3.25 0 1,0 -6.5,0zM50.75,75a3.25,3.25 0 1,0 6.5,0a3.25,3.25 0 1,0 -6.5,0zM29.75,54a3.25,3.25 0 1,0 6.5,0a3.25,3.25 0 1,0 -6.5,0zM39.75,54a3.25,3.25 0 1,0 6.5,0a3.25,3.25 0 1,0 -6.5,0zM61.75,54a3.25,3.25 0 1,0 6.5,0a3.25,3.25 0 1,0 -6.5,0zM71.75,54a3.25,3.25 0 1,0 6.5,0a3.25,3.25 0 1,0 -6.5,0z" />
    </group>
</vector>
