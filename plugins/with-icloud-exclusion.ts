import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// Runs at every launch, before React Native starts, because some file operations reset the flag.
const SWIFT_SOURCE = `    do {
      var databaseDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup on Documents/SQLite failed: %@", error.localizedDescription)
    }`;

/** Excludes the directory of the database and its safety copies from iCloud backup. */
const withIcloudExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'icloud-exclusion',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withIcloudExclusion;
