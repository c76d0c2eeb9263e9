<resources>
    <color name="brand">#2B4D21</color>
    <color name="accent">#41702E</color>
    <color name="page">#F7FAE8</color>
</resources>
