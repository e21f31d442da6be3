import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  build: {
    // `npm run dev` and the tests both build here, and neither may remove the files that the other is serving.
    emptyOutDir: false,
    // The content security policy allows no `data:` URL.
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    // One cached bundle: an open tab never asks for a chunk that a later deployment has removed.
    chunkSizeWarningLimit: 2000,
  },
});
