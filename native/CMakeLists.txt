# Android's build adds this directory and links `sirocco_core`. As the top-level project, on Linux,
# it also builds the tests and the benchmarks.
cmake_minimum_required(VERSION 3.22)
project(SiroccoNative LANGUAGES CXX)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_CXX_STANDARD_REQUIRED ON)
set(CMAKE_CXX_EXTENSIONS OFF)
set(CMAKE_POSITION_INDEPENDENT_CODE ON)

get_filename_component(SIROCCO_PROJECT_DIRECTORY "${CMAKE_CURRENT_SOURCE_DIR}/.." ABSOLUTE)
set(MINIAUDIO_DIRECTORY
    "${SIROCCO_PROJECT_DIRECTORY}/node_modules/miniaudio-source/cpp/whisper.cpp/examples")

if(PROJECT_IS_TOP_LEVEL)
  set(SIROCCO_SANITIZERS "" CACHE STRING "The value of -fsanitize, such as address,undefined")
  add_compile_options(-Wall -Wextra)
  if(SIROCCO_SANITIZERS)
    add_compile_options(-fsanitize=${SIROCCO_SANITIZERS} -fno-sanitize-recover=all -O1 -g1)
    add_link_options(-fsanitize=${SIROCCO_SANITIZERS})
  endif()
endif()

# With CMAKE_UNITY_BUILD, compiles each directory of `target` as one unit, dsp and engine with their
# subdirectories. The checks use this: parsing the standard headers per file takes most of their time.
function(group_sources_by_directory target)
  set_target_properties(${target} PROPERTIES UNITY_BUILD_MODE GROUP)
  get_target_property(sources ${target} SOURCES)
  foreach(source IN LISTS sources)
    cmake_path(GET source PARENT_PATH directory)
    string(REGEX REPLACE "/native/(dsp|engine)/.*" "/\\1" directory "${directory}")
    cmake_path(GET directory FILENAME group)
    set_source_files_properties("${source}" PROPERTIES UNITY_GROUP "${group}")
  endforeach()
endfunction()

# Third-party code is checked for memory errors and races, but not for warnings or integer overflow.
add_library(sirocco_miniaudio STATIC io/miniaudio/Miniaudio.cpp)
set_target_properties(sirocco_miniaudio PROPERTIES UNITY_BUILD OFF)
target_include_directories(sirocco_miniaudio PUBLIC "${CMAKE_CURRENT_SOURCE_DIR}")
target_include_directories(sirocco_miniaudio SYSTEM PUBLIC "${MINIAUDIO_DIRECTORY}")
target_compile_options(sirocco_miniaudio PRIVATE -w -fno-sanitize=undefined)

file(GLOB_RECURSE CORE_SOURCES CONFIGURE_DEPENDS binding/*.cpp dsp/*.cpp engine/*.cpp io/*.cpp)
list(FILTER CORE_SOURCES EXCLUDE REGEX "/Miniaudio\\.cpp$")
add_library(sirocco_core STATIC ${CORE_SOURCES})
group_sources_by_directory(sirocco_core)
target_compile_definitions(sirocco_core PRIVATE _FILE_OFFSET_BITS=64)
find_package(Threads REQUIRED)
target_link_libraries(sirocco_core PUBLIC sirocco_miniaudio Threads::Threads ${CMAKE_DL_LIBS})

if(ANDROID)
  # An unoptimized engine cannot keep up with real time, so debug builds are optimized too.
  target_compile_options(sirocco_miniaudio PRIVATE -O2)
  target_compile_options(sirocco_core PRIVATE -O2)
  target_link_libraries(sirocco_core PUBLIC aaudio)
endif()

if(PROJECT_IS_TOP_LEVEL)
  add_subdirectory(bench)
  option(BUILD_TESTING "Build the tests, which need doctest and JavaScriptCore" ON)
  if(BUILD_TESTING)
    enable_testing()
    add_subdirectory("${SIROCCO_PROJECT_DIRECTORY}/test/native" test)
  endif()
endif()
