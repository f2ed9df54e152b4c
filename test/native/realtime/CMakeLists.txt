# Its own executable, because it replaces operator new and wraps C library functions.
add_executable(sirocco_realtime_tests RealtimeDetector.cpp RealtimeTest.cpp SoakTest.cpp)
target_include_directories(sirocco_realtime_tests PRIVATE "${CMAKE_CURRENT_SOURCE_DIR}/..")
target_link_libraries(sirocco_realtime_tests PRIVATE sirocco_core sirocco_test_main)
foreach(FUNCTION_NAME malloc free pthread_mutex_lock fopen64)
  target_link_options(sirocco_realtime_tests PRIVATE "LINKER:--wrap=${FUNCTION_NAME}")
endforeach()
target_compile_definitions(sirocco_realtime_tests PRIVATE _FILE_OFFSET_BITS=64)
add_dependencies(sirocco_checks sirocco_realtime_tests)

# The soak test has one thread and takes minutes when emulated, so one configuration runs it.
add_test(NAME sirocco_realtime_tests COMMAND sirocco_realtime_tests --test-suite-exclude=soak)
if(SIROCCO_SANITIZERS MATCHES "address")
  add_test(NAME sirocco_soak_test COMMAND sirocco_realtime_tests --test-suite=soak)
endif()
