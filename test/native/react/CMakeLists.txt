# The real TurboModule on React Native's own JSI and TurboModule sources, under JavaScriptCore.
find_package(PkgConfig REQUIRED)
pkg_check_modules(JAVASCRIPTCORE REQUIRED IMPORTED_TARGET javascriptcoregtk-4.1)

set(REACT "${SIROCCO_PROJECT_DIRECTORY}/node_modules/react-native/ReactCommon")
set(TURBO_MODULE "${REACT}/react/nativemodule/core")
add_library(
  react_common STATIC
  "${REACT}/jsc/JSCRuntime.cpp"
  "${REACT}/jsi/jsi/jsi.cpp"
  "${REACT}/jsi/jsi/jsilib-posix.cpp"
  "${REACT}/react/bridging/LongLivedObject.cpp"
  "${REACT}/react/utils/jsi-utils.cpp"
  "${TURBO_MODULE}/ReactCommon/CxxTurboModuleUtils.cpp"
  "${TURBO_MODULE}/ReactCommon/TurboModule.cpp"
  "${TURBO_MODULE}/ReactCommon/TurboModuleBinding.cpp"
  "${TURBO_MODULE}/ReactCommon/TurboModuleWithJSIBindings.cpp")
target_include_directories(
  react_common SYSTEM PUBLIC "${REACT}" "${REACT}/callinvoker" "${REACT}/jsi" "${TURBO_MODULE}")
# Without NDEBUG, React Native's assertions need glog.
target_compile_definitions(react_common PUBLIC NDEBUG)
target_compile_options(react_common PUBLIC -fno-sanitize=vptr PRIVATE -w)
target_link_libraries(react_common PUBLIC PkgConfig::JAVASCRIPTCORE)

set(SCRIPT_PATH "${CMAKE_CURRENT_BINARY_DIR}/script.js")
add_custom_target(
  sirocco_react_script
  COMMAND "${SIROCCO_PROJECT_DIRECTORY}/node_modules/.bin/esbuild" script.js --bundle
          --log-level=warning "--outfile=${SCRIPT_PATH}"
  WORKING_DIRECTORY "${CMAKE_CURRENT_SOURCE_DIR}")

file(GLOB MODULE_SOURCES CONFIGURE_DEPENDS *.cpp "${SIROCCO_PROJECT_DIRECTORY}/native/react/*.cpp")
add_executable(sirocco_react_tests ${MODULE_SOURCES})
target_include_directories(sirocco_react_tests PRIVATE "${CMAKE_CURRENT_SOURCE_DIR}/..")
target_compile_definitions(
  sirocco_react_tests PRIVATE SIROCCO_PROJECT_DIRECTORY="${SIROCCO_PROJECT_DIRECTORY}"
                              SIROCCO_SCRIPT_PATH="${SCRIPT_PATH}")
target_link_libraries(sirocco_react_tests PRIVATE react_common sirocco_core sirocco_test_main)
add_dependencies(sirocco_react_tests sirocco_react_script)
add_test(NAME sirocco_react_tests COMMAND sirocco_react_tests)
add_dependencies(sirocco_checks sirocco_react_tests)
