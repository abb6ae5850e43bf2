<!-- From darkColors in src/constants/theme.ts. -->
<resources>
    <color name="background">#0d1512</color>
    <color name="primary">#5fd6a2</color>
</resources>
