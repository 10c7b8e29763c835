/** @type {import('next').NextConfig} */
export default {
  output: 'export',
  basePath: '/console',
  trailingSlash: true,
  transpilePackages: ['@lintel/domain'],
  // `npm run typecheck` covers this workspace.
  typescript: { ignoreBuildErrors: true },
};
