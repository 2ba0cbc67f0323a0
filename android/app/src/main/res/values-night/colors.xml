<resources>
    <color name="page">#0f151d</color>
    <color name="accent">#8dbdff</color>
</resources>
