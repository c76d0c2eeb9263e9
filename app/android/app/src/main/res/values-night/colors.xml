<resources>
    <color name="accent">#AEC785</color>
    <color name="page">#12170D</color>
</resources>
