<resources>
    <color name="icon">#007B8E</color>
    <color name="primary">#007B8E</color>
    <color name="bar">#007B8E</color>
    <color name="background">#F5F7FA</color>
</resources>
