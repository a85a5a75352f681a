<resources>
    <color name="accent">#2bbdb4</color>
</resources>
