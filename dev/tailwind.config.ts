import rootConfig from '../tailwind.config';

// An export runs in this directory, and Tailwind looks for its config in the working directory.
export default {
  ...rootConfig,
  content: { relative: true, files: rootConfig.content.files.map((pattern) => `../${pattern}`) },
};
