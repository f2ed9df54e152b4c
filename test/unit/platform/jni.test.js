import {findMatches, readFile} from './projectFiles';

const JNI_TYPES = {
  Boolean: 'jboolean',
  ByteArray: 'jbyteArray',
  Double: 'jdouble',
  Int: 'jint',
  SessionListener: 'jobject',
  String: 'jstring',
};

const readSource = file => readFile(`android/app/src/main/${file}`);
const kotlin = readSource('java/app/sirocco/NativeInstrument.kt');

function listKotlinSignatures() {
  const [packageName] = findMatches(kotlin, /^package (.+)/gm);
  const prefix = `Java_${packageName.replaceAll('.', '_')}_NativeInstrument`;
  return [...kotlin.matchAll(/external fun (\w+)\(([^)]*)\)\n/g)].map(
    ([, name, parameters]) => ({
      name: `${prefix}_${name}`,
      types: [...parameters.matchAll(/: (\w+)/g)].map(
        ([, type]) => JNI_TYPES[type],
      ),
    }),
  );
}

function listCppSignatures() {
  const cpp = readSource('jni/src/NativeInstrument.cpp');
  return [...cpp.matchAll(/JNICALL\s+(\w+)\(([^)]*)\)/g)].map(
    ([, name, parameters]) => ({
      name,
      // The first two parameters are the environment and the receiver.
      types: findMatches(parameters, /(?:^|,)\s*(\w+)/g).slice(2),
    }),
  );
}

test('each external Kotlin function has a C++ function of the same signature', () => {
  expect(listKotlinSignatures()).not.toEqual([]);
  expect(listCppSignatures()).toEqual(listKotlinSignatures());
});

test('the session listener declares the method that C++ looks up', () => {
  const [methodName] = findMatches(
    readSource('jni/src/JavaAudioSession.cpp'),
    /"(\w+)", "\(Z\)V"/g,
  );

  expect(kotlin).toContain(`fun ${methodName}(isActive: Boolean)\n`);
});

test('Kotlin loads the library that CMake builds', () => {
  const [libraryName] = findMatches(
    readSource('jni/CMakeLists.txt'),
    /add_library\((\w+) SHARED/g,
  );

  expect(kotlin).toContain(`System.loadLibrary("${libraryName}")`);
});
