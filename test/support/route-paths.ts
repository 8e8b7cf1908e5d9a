import { readdirSync } from 'node:fs';

/** The URL path of every route file, sorted. */
export function listRoutePaths() {
  const files = readdirSync('src/app', { recursive: true }).filter((file) => /(?<!_layout)\.tsx$/.test(file));
  return files.map((file) => `/${file.replace(/^\(\w+\).|(index)?\.tsx$/g, '')}`).sort();
}
