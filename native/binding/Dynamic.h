#pragma once

#include <cstddef>
#include <initializer_list>
#include <string>
#include <string_view>
#include <type_traits>
#include <utility>
#include <vector>

namespace sirocco {

// A JavaScript value, as it crosses both bindings in both directions. Fields have names, so
// neither side knows an order. Any thread but the audio thread.
class Dynamic {
 public:
  enum class Type { kUndefined, kNull, kBool, kNumber, kString, kArray, kObject };

  Dynamic() = default;
  Dynamic(std::nullptr_t) : type_(Type::kNull) {}
  Dynamic(std::string text) : type_(Type::kString), text_(std::move(text)) {}
  Dynamic(const char* text) : Dynamic(std::string(text)) {}
  template <typename Number>
  requires std::is_arithmetic_v<Number> Dynamic(Number number)
      : type_(std::is_same_v<Number, bool> ? Type::kBool : Type::kNumber),
        number_(static_cast<double>(number)) {}

  static Dynamic createArray();

  template <typename Range, typename Convert>
  static Dynamic createArray(const Range& elements, Convert convert) {
    Dynamic array = createArray();
    for (const auto& element : elements) {
      array.append(convert(element));
    }
    return array;
  }

  template <typename Range>
  static Dynamic createArray(const Range& elements) {
    return createArray(elements, [](const auto& element) { return Dynamic(element); });
  }

  static Dynamic createObject(std::initializer_list<std::pair<const char*, Dynamic>> fields = {});

  Type getType() const { return type_; }
  // 0 or 1 for a bool.
  double getNumber() const { return number_; }
  const std::string& getString() const { return text_; }
  // An array's elements, or an object's values in the order of getKeys.
  const std::vector<Dynamic>& getItems() const { return items_; }
  const std::vector<std::string>& getKeys() const { return keys_; }

  // Both return undefined for a missing item.
  const Dynamic& getItem(size_t index) const;
  const Dynamic& getField(std::string_view key) const;

  void append(Dynamic element) { items_.push_back(std::move(element)); }
  // Adds a field to an object that lacks it.
  void addField(std::string key, Dynamic value);

 private:
  Type type_ = Type::kUndefined;
  double number_ = 0;
  std::string text_;
  std::vector<Dynamic> items_;
  std::vector<std::string> keys_;
};

}  // namespace sirocco
