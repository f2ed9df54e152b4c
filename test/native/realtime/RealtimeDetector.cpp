#include "realtime/RealtimeDetector.h"

#include <malloc.h>
#include <pthread.h>

#include <atomic>
#include <cstdio>
#include <cstdlib>
#include <new>

namespace {

// Volatile, because the compiler assumes that malloc and free change no other memory.
thread_local volatile int blockingCallCount = 0;
std::atomic<std::int64_t> liveByteCount = 0;

void countBlockingCall() { blockingCallCount = blockingCallCount + 1; }

}  // namespace

// The linker's --wrap option sends each call of F to __wrap_F, and names the original __real_F.
extern "C" {

void* callMalloc(size_t size) asm("__real_malloc");
void callFree(void* pointer) asm("__real_free");
int callLock(pthread_mutex_t* mutex) asm("__real_pthread_mutex_lock");
FILE* callOpen(const char* path, const char* mode) asm("__real_fopen64");

void* wrapMalloc(size_t size) asm("__wrap_malloc");
void wrapFree(void* pointer) asm("__wrap_free");
int wrapLock(pthread_mutex_t* mutex) asm("__wrap_pthread_mutex_lock");
FILE* wrapOpen(const char* path, const char* mode) asm("__wrap_fopen64");

void* wrapMalloc(size_t size) {
  countBlockingCall();
  return callMalloc(size);
}

void wrapFree(void* pointer) {
  countBlockingCall();
  callFree(pointer);
}

int wrapLock(pthread_mutex_t* mutex) {
  countBlockingCall();
  return callLock(mutex);
}

FILE* wrapOpen(const char* path, const char* mode) {
  countBlockingCall();
  return callOpen(path, mode);
}
}

// The sanitizers bring their own operators, which bypass malloc.
void* operator new(size_t size, const std::nothrow_t& /*tag*/) noexcept {
  void* pointer = wrapMalloc(size);
  liveByteCount += static_cast<std::int64_t>(malloc_usable_size(pointer));
  return pointer;
}

void* operator new(size_t size) {
  void* pointer = operator new(size, std::nothrow);
  if (pointer == nullptr) {
    throw std::bad_alloc();
  }
  return pointer;
}

void operator delete(void* pointer) noexcept {
  if (pointer != nullptr) {
    liveByteCount -= static_cast<std::int64_t>(malloc_usable_size(pointer));
    wrapFree(pointer);
  }
}

void* operator new[](size_t size) { return operator new(size); }
void operator delete(void* pointer, size_t /*size*/) noexcept { operator delete(pointer); }
void operator delete[](void* pointer) noexcept { operator delete(pointer); }
void operator delete[](void* pointer, size_t /*size*/) noexcept { operator delete(pointer); }

namespace sirocco::test {

int getBlockingCallCount() { return blockingCallCount; }
std::int64_t getLiveByteCount() { return liveByteCount; }

}  // namespace sirocco::test
