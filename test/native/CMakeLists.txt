# `npm run test:native` builds this target, then runs every add_test.
add_custom_target(sirocco_checks)

# Optimizing the tests' own code would lengthen the build by more than it shortens the run.
add_compile_options(-O0)

add_library(sirocco_test_main OBJECT support/main.cpp)

# Every .cpp in these directories joins the one test executable.
file(GLOB TEST_SOURCES CONFIGURE_DEPENDS *.cpp dsp/*.cpp engine/*.cpp io/*.cpp)
add_executable(sirocco_tests ${TEST_SOURCES})
group_sources_by_directory(sirocco_tests)
target_include_directories(sirocco_tests PRIVATE "${CMAKE_CURRENT_SOURCE_DIR}")
target_compile_definitions(
  sirocco_tests PRIVATE SIROCCO_PROJECT_DIRECTORY="${SIROCCO_PROJECT_DIRECTORY}")
target_link_libraries(sirocco_tests PRIVATE sirocco_core sirocco_test_main)
add_test(NAME sirocco_tests COMMAND sirocco_tests)
add_dependencies(sirocco_checks sirocco_tests)

add_subdirectory(realtime)

# Debian's JavaScriptCore is neither cross-compiled nor instrumented for ThreadSanitizer.
if(SIROCCO_SANITIZERS MATCHES "address")
  add_subdirectory(react)
endif()

# Never built: it gives clang-tidy compile commands for the preview's WebAssembly binding.
file(GLOB WASM_SOURCES CONFIGURE_DEPENDS "${SIROCCO_PROJECT_DIRECTORY}/dev/engine/wasm/*.cpp")
add_library(sirocco_wasm_binding OBJECT EXCLUDE_FROM_ALL ${WASM_SOURCES})
target_compile_options(sirocco_wasm_binding PRIVATE -Wno-attributes)
target_link_libraries(sirocco_wasm_binding PRIVATE sirocco_core)
