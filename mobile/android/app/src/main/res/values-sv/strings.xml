<resources xmlns:tools="http://schemas.android.com/tools" tools:ignore="ExtraTranslation">
    <!-- The photo cropper has no Swedish of its own. -->
    <string name="ucrop_label_original">Original</string>
    <string name="ucrop_menu_crop">Beskär</string>
    <string name="ucrop_crop">Beskär</string>
    <string name="ucrop_rotate">Rotera</string>
    <string name="ucrop_scale">Zooma</string>
</resources>
