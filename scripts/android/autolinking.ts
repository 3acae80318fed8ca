import { runTool } from './project';

export interface LinkedProject {
  name: string;
  sourceDir: string;
  /** The Expo `Package` classes that autolinking found. */
  packages?: string[];
}

interface ExpoModules {
  modules: { projects?: LinkedProject[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function runAutolinking<Result>(command: string): Result {
  return JSON.parse(runTool(['expo-modules-autolinking', command, '--platform=android', '--json']));
}

/** Returns the Gradle projects of the Expo modules and React Native libraries in the app. */
export function listLinkedProjects(): LinkedProject[] {
  const { modules } = runAutolinking<ExpoModules>('resolve');
  const { dependencies } = runAutolinking<ReactNativeConfig>('react-native-config');
  return [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.entries(dependencies).map(([name, { platforms }]) => ({
      name,
      ...platforms.android,
    })),
  ];
}
