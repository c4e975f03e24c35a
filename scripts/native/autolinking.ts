import { runCommand } from '../runCommand';

interface AppleResolution {
  modules: { modules: { class: string }[] }[];
}

interface GradleProject {
  sourceDir: string;
  modules: { classifier: string }[];
}

interface AndroidResolution {
  modules: { projects: GradleProject[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

function runAutolinking<Result>(command: string, platform: string, projectRoot: string): Result {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runCommand('expo-modules-autolinking', args, projectRoot));
}

function listGradleProjects(projectRoot: string): GradleProject[] {
  const resolution = runAutolinking<AndroidResolution>('resolve', 'android', projectRoot);
  return resolution.modules.flatMap((library) => library.projects);
}

export function listSwiftModuleClasses(projectRoot: string): string[] {
  const resolution = runAutolinking<AppleResolution>('resolve', 'apple', projectRoot);
  return resolution.modules.flatMap((library) => library.modules).map((module) => module.class);
}

export function listKotlinModuleClasses(projectRoot: string): string[] {
  return listGradleProjects(projectRoot)
    .flatMap((project) => project.modules)
    .map((module) => module.classifier);
}

/** Returns the Gradle project directory of each linked Expo module and React Native library. */
export function listAndroidLibraryDirectories(projectRoot: string): string[] {
  const config = runAutolinking<ReactNativeConfig>('react-native-config', 'android', projectRoot);
  const libraries = Object.values(config.dependencies).flatMap(
    ({ platforms }) => platforms.android ?? [],
  );
  return [...listGradleProjects(projectRoot), ...libraries].map(({ sourceDir }) => sourceDir);
}
