#include "FileCommands.h"

#include <string>
#include <vector>

#include "Imports.h"
#include "binding/StatusMessages.h"
#include "dsp/Sample.h"
#include "engine/state/StateBlob.h"
#include "io/bytes/Base64.h"
#include "io/bytes/Sha256.h"
#include "io/codec/Conversion.h"
#include "io/codec/WavWriter.h"

namespace sirocco::wasm {
namespace {

// Replies with the sample's description, then its frame count, and with its storage as bytes.
FileResult<Message> decodeInput() {
  FileResult<DecodedSample> result = decodeSample(InputSource());
  if (!result.isOk()) {
    return result.getError();
  }
  const Sample& sample = *result.getValue().sample;
  Message reply = describeSample(result.getValue());
  reply.addNumbers(sample.getFrameCount());
  setReplyBytes(sample.getStorage().data(), sample.getStorage().size());
  return reply;
}

FileResult<Message> hashInput() {
  FileResult<std::string> result = computeSha256(InputSource());
  if (!result.isOk()) {
    return result.getError();
  }
  return Message{{}, {result.getValue()}};
}

FileResult<Message> transcodeInput(FileResult<> (*transcode)(const ByteSource&, ByteSink&)) {
  MemorySink sink;
  if (const FileResult<> result = transcode(InputSource(), sink); !result.isOk()) {
    return result.getError();
  }
  setReplyBytes(sink.getBytes());
  return Message();
}

FileResult<Message> decodeBase64Input(double offset) {
  MemorySink sink;
  FileResult<uint64_t> result = extractBase64(InputSource(), static_cast<uint64_t>(offset), sink);
  if (!result.isOk()) {
    return result.getError();
  }
  setReplyBytes(sink.getBytes());
  return Message{{static_cast<double>(result.getValue())}, {}};
}

// The input is interleaved stereo floats.
FileResult<Message> encodeWavInput(int sampleRate) {
  MemorySink sink;
  if (!WavWriter(sink, {static_cast<uint32_t>(sampleRate)}).appendFrames(readWholeInput<float>())) {
    return createWriteError();
  }
  setReplyBytes(sink.getBytes());
  return Message();
}

// The input is a state blob; the reply's bytes are its sample file, if any.
FileResult<Message> extractStateSample() {
  const std::vector<uint8_t> blob = readWholeInput<uint8_t>();
  EngineState state;
  std::span<const uint8_t> sampleFile;
  if (const Result result = decodeState(blob, state, sampleFile); !result.isOk()) {
    return createUnreadableError(result.getMessage());
  }
  setReplyBytes(sampleFile);
  return Message();
}

}  // namespace

FileResult<Message> runFileCommand(std::string_view name, const Message& arguments) {
  MessageReader reader(arguments);
  if (name == "decode") {
    return decodeInput();
  }
  if (name == "hash") {
    return hashInput();
  }
  if (name == "convertToWav") {
    return transcodeInput(
        [](const ByteSource& source, ByteSink& sink) { return convertToWav(source, sink); });
  }
  if (name == "encodeBase64") {
    return transcodeInput(appendBase64);
  }
  if (name == "decodeBase64") {
    return decodeBase64Input(reader.readNumber());
  }
  if (name == "encodeWav") {
    return encodeWavInput(reader.readInt());
  }
  if (name == "extractStateSample") {
    return extractStateSample();
  }
  return createUnreadableError("Unknown file command: " + std::string(name));
}

}  // namespace sirocco::wasm
