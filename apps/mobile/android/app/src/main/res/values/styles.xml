<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Also the launch screen's ground, under the icon. -->
        <item name="android:windowBackground">@color/ground</item>
        <item name="colorAccent">@color/fill</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>
</resources>
