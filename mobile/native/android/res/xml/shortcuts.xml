<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut android:shortcutId="translate-screen" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/translate_screen">
    <intent android:action="android.intent.action.MAIN" android:targetPackage="APP_PACKAGE" android:targetClass="APP_PACKAGE.ScreenCaptureActivity" />
  </shortcut>
</shortcuts>
