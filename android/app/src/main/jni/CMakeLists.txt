cmake_minimum_required(VERSION 3.22)
project(appmodules)

set(NATIVE_DIRECTORY ${CMAKE_CURRENT_SOURCE_DIR}/../../../../../native)
add_subdirectory(${NATIVE_DIRECTORY} native)

# Builds React Native's libappmodules.so. A .cpp file in this directory would replace its
# OnLoad.cpp, so the app's own sources are in src/.
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

file(GLOB SIROCCO_SOURCES CONFIGURE_DEPENDS
     ${CMAKE_CURRENT_SOURCE_DIR}/src/*.cpp
     ${NATIVE_DIRECTORY}/react/*.cpp)
add_library(sirocco SHARED ${SIROCCO_SOURCES})
target_compile_features(sirocco PRIVATE cxx_std_20)
target_link_libraries(sirocco PRIVATE sirocco_core common_flags jsi reactnative)

# Devices with 16 KB memory pages refuse a library that is aligned to 4 KB.
target_link_options(sirocco PRIVATE -Wl,-z,max-page-size=16384)
