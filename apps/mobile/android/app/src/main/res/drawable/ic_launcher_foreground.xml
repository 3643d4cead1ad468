<?xml version="1.0" encoding="utf-8"?>
<!-- assets/icon.svg, scaled into the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.7" android:scaleY="0.7">
        <path android:fillColor="#fbbf24" android:pathData="M33,58V32a2,2 0 0 1 2,-2h7a2,2 0 0 1 2,2v26z" />
        <path android:fillColor="#ffffff" android:pathData="M47,58V26a2,2 0 0 1 2,-2h8a2,2 0 0 1 2,2v32z" />
        <group android:pivotX="68" android:pivotY="58" android:rotation="12">
            <path android:fillColor="#fda4af" android:pathData="M63,59V33a2,2 0 0 1 2,-2h7a2,2 0 0 1 2,2v26z" />
        </group>
        <path android:fillColor="#1b1033" android:pathData="M26,55h56v23a6,6 0 0 1 -6,6H32a6,6 0 0 1 -6,-6z" />
        <path android:strokeColor="#ffffff" android:strokeWidth="4"
            android:strokeLineCap="round" android:strokeLineJoin="round"
            android:pathData="M45,69l6,6l12,-12" />
    </group>
</vector>
