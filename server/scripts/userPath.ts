import path from 'node:path';

/** npm runs a script in the package directory and passes the caller's directory as `INIT_CWD`. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', userPath);
}
