<?xml version="1.0" encoding="utf-8"?>
<!-- The icon's outline, for the status bar and themed launchers, which use only its alpha. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="64" android:viewportHeight="64">
    <path android:fillColor="#ffffff" android:fillType="evenOdd"
        android:pathData="M11,8h11v22H11z M25,2h12v28H25z M46.7,8.5l10.8,2.3L53.4,30H42.1z M4,33h56v23a6,6 0 0 1 -6,6H10a6,6 0 0 1 -6,-6z M21.6,48.4l2.8,-2.8l4.6,4.6l10.6,-10.6l2.8,2.8L29,55.8z" />
</vector>
