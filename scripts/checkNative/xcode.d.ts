// The package ships no types. This declares the part of its API that the checks call.
declare module 'xcode' {
  /** A section maps each object's id to the object, and `<id>_comment` to a string. */
  type Section<Entry> = Record<string, Entry | string>;

  interface Project {
    parseSync(): Project;
    pbxFileReferenceSection(): Section<{ path: string; sourceTree: string }>;
    pbxXCBuildConfigurationSection(): Section<{ buildSettings: Record<string, string | undefined> }>;
  }

  export function project(pbxprojPath: string): Project;
}
