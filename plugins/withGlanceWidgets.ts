import { capitalize, uniqBy } from 'es-toolkit';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const KOTLIN_PACKAGE = 'expo.modules.glancewidgets';
const WIDGET_KINDS = ['small', 'medium', 'large', 'count'];

/** Each of these broadcasts cancels the midnight alarm or invalidates its time. */
const DATE_CHANGE_ACTIONS = [
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.MY_PACKAGE_REPLACED',
  'android.intent.action.TIME_SET',
  'android.intent.action.TIMEZONE_CHANGED',
];

function buildIntentFilter(actions: string[]) {
  return { action: actions.map((action) => ({ $: { 'android:name': action } })) };
}

function buildWidgetReceiver(kind: string) {
  return {
    $: {
      'android:name': `${KOTLIN_PACKAGE}.${capitalize(kind)}WidgetReceiver`,
      'android:exported': 'true' as const,
      'android:label': `@string/widget_${kind}_name`,
    },
    'intent-filter': [buildIntentFilter(['android.appwidget.action.APPWIDGET_UPDATE'])],
    'meta-data': [
      {
        $: {
          'android:name': 'android.appwidget.provider',
          'android:resource': `@xml/widget_${kind}_info`,
        },
      },
    ],
  };
}

function buildDateChangeReceiver() {
  return {
    $: {
      'android:name': `${KOTLIN_PACKAGE}.DateChangeReceiver`,
      'android:exported': 'false' as const,
    },
    'intent-filter': [buildIntentFilter(DATE_CHANGE_ACTIONS)],
  };
}

/** Registers the broadcast receivers of modules/glance-widgets. */
const withGlanceWidgets: ConfigPlugin = (config) => {
  config = AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.RECEIVE_BOOT_COMPLETED',
  ]);
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const receivers = [
      ...WIDGET_KINDS.map(buildWidgetReceiver),
      buildDateChangeReceiver(),
      ...(application.receiver ?? []),
    ];
    application.receiver = uniqBy(receivers, (receiver) => receiver.$['android:name']);
    return modConfig;
  });
};

export default withGlanceWidgets;
