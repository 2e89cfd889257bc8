const {withAppDelegate} = require('expo/config-plugins');

const SUPER_CALL = 'super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const LAUNCH_CODE = `// A cached request URL would store the current position on disk.
    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)
#if !DEBUG
    // A launch for the background task connects no scene, so the scene delegate never starts JavaScript.
    defer {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default()
      )
    }
#endif
    `;

/** Adds `LAUNCH_CODE` to the end of `application(_:didFinishLaunchingWithOptions:)`. */
module.exports = function withIosLaunchCode(config) {
  return withAppDelegate(config, delegateConfig => {
    const appDelegate = delegateConfig.modResults;
    if (!appDelegate.contents.includes(`return ${SUPER_CALL}`)) {
      throw new Error(`AppDelegate.swift does not contain "return ${SUPER_CALL}".`);
    }
    if (!appDelegate.contents.includes('initializeReactHost')) {
      appDelegate.contents = appDelegate.contents.replace(`return ${SUPER_CALL}`, `${LAUNCH_CODE}$&`);
    }
    return delegateConfig;
  });
};
