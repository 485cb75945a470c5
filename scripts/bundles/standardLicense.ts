/** These name no author in package.json; their source files name Meta. */
const META_PACKAGE_PATTERN = /^(@react-native\/|metro-)/;

const MIT_TERMS = [
  'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
  'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
  'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
];

export interface LicensedPackage {
  name: string;
  license?: string;
  author?: string | { name: string };
}

function getCopyrightHolder({ name, author }: LicensedPackage): string | undefined {
  if (META_PACKAGE_PATTERN.test(name)) return 'Meta Platforms, Inc. and affiliates.';
  return typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name;
}

/** The text of the declared licence, for a package that ships no licence file. */
export function createStandardLicense(manifest: LicensedPackage): string {
  const holder = getCopyrightHolder(manifest);
  if (manifest.license !== 'MIT' || !holder) {
    throw new Error(
      `${manifest.name} ships no licence file, and a standard text needs "license": "MIT" and an "author".`,
    );
  }
  return ['MIT License', `Copyright (c) ${holder}`, ...MIT_TERMS].join('\n\n');
}
