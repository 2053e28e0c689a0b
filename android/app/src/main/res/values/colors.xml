<resources>
    <color name="icon_background">#2463EB</color>
    <color name="primary">#2463EB</color>
    <color name="background">#F8FAFC</color>
</resources>
