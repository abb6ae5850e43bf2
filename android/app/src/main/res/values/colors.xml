<!-- From lightColors in src/constants/theme.ts. -->
<resources>
    <color name="background">#f7faf8</color>
    <color name="primary">#047857</color>
    <color name="ic_launcher_background">#047857</color>
</resources>
