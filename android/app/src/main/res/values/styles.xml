<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- The text cursor and the selection handles. -->
        <item name="colorAccent">@color/accent</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen">
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <item name="windowSplashScreenBackground">@color/background</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
    </style>
</resources>
