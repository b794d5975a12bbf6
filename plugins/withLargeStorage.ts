import {
  AndroidConfig,
  type ConfigPlugin,
  withGradleProperties,
} from 'expo/config-plugins'

/** A cap, not a reservation. docs/speed.md has the size of ten years' care. */
const MEGABYTES = 1024

/** AsyncStorage on Android refuses writes past 6 MB unless told otherwise. */
const withLargeStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MEGABYTES)
    )
    return mod
  })

export default withLargeStorage
