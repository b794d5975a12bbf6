import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins'

/** Reminders are local, so the push parts of expo-notifications stay off. */
const withoutPush: ConfigPlugin = (config) =>
  withAndroidManifest(
    withEntitlementsPlist(config, (mod) => {
      delete mod.modResults['aps-environment']
      return mod
    }),
    (mod) => {
      const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } =
        AndroidConfig.Manifest
      addMetaDataItemToMainApplication(
        getMainApplicationOrThrow(mod.modResults),
        'firebase_messaging_auto_init_enabled',
        'false'
      )
      return mod
    }
  )

export default withoutPush
