import {
  CodeGenerator,
  type ConfigPlugin,
  withAppDelegate,
} from 'expo/config-plugins'

// The folder is the one that src/photos/device.ts writes to.
const SWIFT = `    var photoFolder = FileManager.default
      .urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("photos", isDirectory: true)
    var photoFolderValues = URLResourceValues()
    photoFolderValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: photoFolder, withIntermediateDirectories: true)
    try? photoFolder.setResourceValues(photoFolderValues)`

/** iOS would copy the photo folder to iCloud; expo-file-system cannot opt out. */
const withPhotosOutOfBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: SWIFT,
      tag: 'photos-out-of-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents
    return mod
  })

export default withPhotosOutOfBackup
