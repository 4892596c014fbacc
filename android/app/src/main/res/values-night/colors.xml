<resources>
    <color name="primary">#04B6D1</color>
    <color name="bar">#0A4B56</color>
    <color name="background">#121212</color>
</resources>
