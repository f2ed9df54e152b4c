#pragma once

#include <cstddef>

// What dev/engine/instantiateWasm.js provides. File offsets and sizes are doubles, which JavaScript
// receives as plain numbers.
#define SIROCCO_IMPORT(name) __attribute__((import_module("sirocco"), import_name(name)))

namespace sirocco::wasm {

// A reply is built on a stack, as the arguments are; see Exports.cpp.
SIROCCO_IMPORT("pushScalar") void pushReplyScalar(int type, double number);
SIROCCO_IMPORT("pushString") void pushReplyString(const char* text, size_t byteCount);
SIROCCO_IMPORT("pushArray") void pushReplyArray(size_t length);
SIROCCO_IMPORT("pushObject") void pushReplyObject(size_t fieldCount);
// Adds a Uint8Array to the reply, as its field `bytes`.
SIROCCO_IMPORT("setReplyBytes") void setReplyBytes(const void* bytes, size_t byteCount);

// `flags` is "r", "wx" or "a", as in Node. Returns a descriptor, or -1.
SIROCCO_IMPORT("openFile") int openFile(const char* path, const char* flags);
SIROCCO_IMPORT("closeFile") void closeFile(int descriptor);
SIROCCO_IMPORT("getFileSize") double getFileSize(int descriptor);
// Both return the byte count.
SIROCCO_IMPORT("readFile")
size_t readFile(int descriptor, double offset, void* output, size_t size);
SIROCCO_IMPORT("writeFile")
size_t writeFile(int descriptor, double offset, const void* bytes, size_t size);
SIROCCO_IMPORT("truncateFile") bool truncateFile(int descriptor, double size);
SIROCCO_IMPORT("removeFile") bool removeFile(const char* path);
SIROCCO_IMPORT("renameFile") bool renameFile(const char* path, const char* newPath);
SIROCCO_IMPORT("flushFile") bool flushFile(const char* path);

}  // namespace sirocco::wasm
