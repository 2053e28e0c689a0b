<resources>
    <color name="primary">#61A6FA</color>
    <color name="background">#11141D</color>
</resources>
