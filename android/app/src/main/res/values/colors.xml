<resources>
  <color name="brand_navy">#14284B</color>
  <color name="brand_teal">#0F766E</color>
</resources>
