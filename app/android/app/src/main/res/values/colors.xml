<resources>
    <color name="icon_ground">#0068C9</color>
    <color name="action">#0068C9</color>
    <color name="page">#ECF1F3</color>
</resources>
