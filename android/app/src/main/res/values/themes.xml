<resources>
    <style name="Theme.Sorrel" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/background</item>
        <!-- The text cursor, the selection handles and the date and time pickers. -->
        <item name="colorPrimary">@color/primary</item>
        <item name="colorAccent">@color/primary</item>
        <!-- Fields draw their own outline, and the default drawable can crash TextInput's measuring. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Sorrel.Launch" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/background</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
        <item name="postSplashScreenTheme">@style/Theme.Sorrel</item>
    </style>
</resources>
