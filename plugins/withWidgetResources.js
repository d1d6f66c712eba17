const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const plist = require('@expo/plist').default;
const { withXcodeProject } = require('expo/config-plugins');

const GALLERY_TEXT = require('./widgetGalleryText.json');

const TARGET_NAME = 'ExpoWidgetsTarget';
const GROUP_NAME = 'WidgetResources';

// The extension reads its timelines from the App Group's user defaults.
const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: [
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: ['1C8F.1']
    }
  ]
};

// SwiftUI uses each widget's English name and description in app.json as the key.
function formatStringsFile(translations) {
  return Object.entries(translations)
    .map(([key, text]) => `${JSON.stringify(key)} = ${JSON.stringify(text)};\n`)
    .join('');
}

/** Returns the content of each resource by its path in the iOS project. */
function buildResources() {
  const resources = { [`${TARGET_NAME}/PrivacyInfo.xcprivacy`]: plist.build(PRIVACY_MANIFEST) };
  for (const [language, translations] of Object.entries(GALLERY_TEXT)) {
    resources[`${TARGET_NAME}/${language}.lproj/Localizable.strings`] =
      formatStringsFile(translations);
  }
  return resources;
}

function addResourcesToTarget(project, filePaths) {
  const targetKey = project.findTargetKey(TARGET_NAME);
  if (!targetKey)
    throw new Error(
      `Target ${TARGET_NAME} is missing: list withWidgetResources before expo-widgets`
    );
  if (project.pbxGroupByName(GROUP_NAME)) return;

  project.addBuildPhase(filePaths, 'PBXResourcesBuildPhase', 'Resources', targetKey);
  const group = project.addPbxGroup(filePaths, GROUP_NAME, '""');
  project.addToPbxGroup(group.uuid, project.getFirstProject().firstProject.mainGroup);
}

/** Gives the widget extension its privacy manifest and its translated names in the widget gallery. */
module.exports = function withWidgetResources(config) {
  return withXcodeProject(config, (projectConfig) => {
    const resources = buildResources();
    for (const [filePath, content] of Object.entries(resources)) {
      const absolutePath = path.join(projectConfig.modRequest.platformProjectRoot, filePath);
      mkdirSync(path.dirname(absolutePath), { recursive: true });
      writeFileSync(absolutePath, content);
    }
    addResourcesToTarget(projectConfig.modResults, Object.keys(resources));
    return projectConfig;
  });
};
