@tailwind base;
@tailwind components;
@tailwind utilities;

/* Tailwind makes images blocks, which shifts the text of captured share cards down. */
img {
  display: inline-block;
}
