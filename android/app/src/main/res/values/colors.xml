<resources>
    <color name="brand">#0b4f9e</color>
    <color name="page">#f8fafc</color>
    <color name="accent">@color/brand</color>
</resources>
