import { after, describe } from 'node:test';
import { defineAndroidTests } from './android.js';
import { defineIosTests } from './ios.js';
import { defineIosWidgetTests } from './ios_widgets.js';
import { prebuildProjects } from './prebuild.js';
import { defineSourceTests } from './sources.js';

const project = await prebuildProjects();

describe('native projects', () => {
    after(project.removeDirectory);
    describe('the iOS project', () => defineIosTests(project));
    describe('the Android project', () => defineAndroidTests(project));
    describe('the native source', () => defineSourceTests(project));
    describe('the iOS widget runtime', defineIosWidgetTests);
});
